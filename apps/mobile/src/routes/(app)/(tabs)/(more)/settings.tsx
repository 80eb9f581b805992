import type { ReactNode } from "react";
import { AccountList } from "../../../../features/accounts/account-list";
import { SettingsScreen } from "../../../../features/settings/settings-screen";

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen accountList={<AccountList />} />;
}
