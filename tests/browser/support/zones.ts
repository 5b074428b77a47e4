export const DEVICE_ZONES = ['America/Phoenix', 'America/New_York', 'Pacific/Auckland'];
