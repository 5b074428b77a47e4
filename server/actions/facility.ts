import type { Input } from '../../domain/contract';
import type { FacilityInfo } from '../../domain/contract/facility';
import { PaymentMethod } from '../../domain/contract/payments';
import { findFacilitySetting, saveFacilitySetting } from '../models/facilitySettings';
import type { Caller, Reading, Transaction } from './context';

export async function getFacility({ db, services }: Reading): Promise<FacilityInfo> {
  return {
    name: (await findFacilitySetting(db, { name: 'name' }))?.value ?? null,
    paymentMethods: PaymentMethod.options.filter((method) => services.providers[method]),
  };
}

export async function updateFacility(
  tx: Transaction,
  _caller: Caller,
  { name }: Input<'updateFacility'>,
): Promise<FacilityInfo> {
  await saveFacilitySetting(tx.db, 'name', name);
  tx.changed('everyone', 'facility');
  return getFacility(tx);
}
