import { areColleagues } from '@/domain/access';
import { instantOf } from '@/domain/time';
import type { Handler } from '../calls/context';
import { Reader } from '../database/Reader';
import { findUser } from './signIns';

export const getStaff: Handler<'getStaff'> = async (context) => {
  const reader = new Reader(context);
  const colleagues = (await reader.list(reader.collection('dealers'))).filter((other) =>
    areColleagues(context.dealer, other),
  );
  return {
    staff: colleagues.map(({ id, name, email, formerEmails }) => ({
      id,
      name,
      email,
      formerEmails,
    })),
  };
};

export const getLastSignIn: Handler<'getLastSignIn'> = async (context, { id }) => {
  await new Reader(context).require('dealers', id);
  const user = await findUser(context, id);
  const time = user?.metadata.lastSignInTime;
  return { at: time ? instantOf(Date.parse(time)) : null };
};
