import { signInCodeRequestSchema } from '../../common/schemas/account.js';
import { queryRow } from '../db/rows.js';
import { runCommand } from './runCommand.js';

const grantEditor = async ([emailArgument], { db }) => {
  const { email } = signInCodeRequestSchema.cast({ email: emailArgument });
  const user = await queryRow(
    db,
    'SELECT id, role, status FROM users WHERE email = $1',
    [email],
  );
  if (!user)
    throw new Error(
      `No account has the address "${email}"; sign in with it once first`,
    );
  if (user.status === 'suspended')
    throw new Error(`Account ${email} is suspended; reinstate it first`);
  if (user.role === 'editor') return `${email} is already an editor.`;
  await db.query("UPDATE users SET role = 'editor' WHERE id = $1", [user.id]);
  return `${email} is now an editor. The console appears in Profile when the app is next opened.`;
};

await runCommand({
  name: 'editor:grant',
  argumentNames: ['EMAIL'],
  run: grantEditor,
});
