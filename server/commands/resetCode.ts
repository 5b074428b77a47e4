import { Email } from '../../domain/contract/fields';
import { transact } from '../actions/context';
import { createResetCode } from '../actions/signIns';
import { readSettings, StartupError } from '../config/settings';
import { schemaState } from '../migrations';
import { findLogin } from '../models/users';
import { connectServices } from '../services';
import { requireFacility } from './requirements';

export async function resetCodeCommand(typed?: string): Promise<void> {
  const { data: email } = Email.safeParse(typed);
  if (!email) throw new StartupError('Name the account: tipoff reset-code dana@example.com');
  const settings = readSettings(process.env);
  requireFacility(settings);
  const services = await connectServices(settings);
  // An older server may be running on this data, so it is not migrated from here.
  if ((await schemaState(services.db)) !== 'current')
    throw new StartupError('The database is not set up for this version. Start "tipoff serve" first.');
  const { code } = await transact(services, async (tx) => {
    const login = await findLogin(tx.db, { email });
    if (!login) throw new StartupError(`No account has the email ${email}.`);
    return createResetCode(tx, login);
  });
  await services.db.destroy();
  console.log(`The reset code for ${email} is ${code}`);
  console.log('It works once, for 24 hours, from the Sign in screen.');
}
