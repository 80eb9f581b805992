import { createNameKey } from "@mantel/contract/text";
import { setPassword } from "./accounts/accounts";
import { accounts } from "./accounts/schema";
import { createSecret } from "./accounts/secrets";
import { openContext, closeContext } from "./open-context";
import { readSettings } from "./settings";
import { exitWithError, StartupError } from "./startup-error";

const PASSWORD_LENGTH = 16;

try {
  const [username = ""] = process.argv.slice(2);
  const context = await openContext(readSettings(process.env));
  const allAccounts = await context.database.select().from(accounts);
  const account = allAccounts.find(({ usernameKey }) => usernameKey === createNameKey(username));
  if (!account) {
    const administrators = allAccounts
      .filter(({ isAdmin }) => isAdmin)
      .map((administrator) => administrator.username);
    throw new StartupError(
      `Usage: npm run reset-password -- USERNAME. The administrators are: ${administrators.join(", ")}.`,
    );
  }
  // Generated rather than passed in, which would leave it in the shell's history.
  const password = createSecret().slice(0, PASSWORD_LENGTH);
  await setPassword(context.database, account.id, password);
  await closeContext(context);
  console.log(`The new password of ${account.username} is ${password}`);
} catch (error) {
  exitWithError(error);
}
