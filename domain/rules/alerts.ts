/** The one list of staff alerts. It drives both sending and the settings screen. */
export const ALERTS = {
  registration_new: 'A team registers',
  payment_failed: 'A payment fails',
  inquiry_new: 'A member writes to us',
  inquiry_quiet: 'A lead goes quiet',
  court_request: 'A court is requested',
  booking_request: 'A booking is requested',
  checkin_sync_error: 'A scan is rejected at sync',
  health_fail: 'A health check fails',
  coach_request: 'A member asks to be a coach',
  refund_due: 'A refund is due',
} as const;

export type AlertType = keyof typeof ALERTS;
export const ALERT_TYPES = Object.keys(ALERTS) as AlertType[];

/** What members are told about their own affairs. These have no setting. */
export const NOTICE_TYPES = [
  'roles_changed',
  'family_changed',
  'team_changed',
  'waiver_reminder',
  'entry_changed',
  'payment_changed',
  'booking_changed',
  'court_request_answered',
  'inquiry_reply',
  'announcement',
] as const;
export type NoticeType = (typeof NOTICE_TYPES)[number];
