import { AccountList } from "../../../../features/accounts/account-list";
import { SettingsScreen } from "../../../../features/settings/settings-screen";
import { createRoute } from "../../../../shell/create-route";

export default createRoute(() => <SettingsScreen accountList={<AccountList />} />);
