export { MoreScreen as default } from "../../../../features/settings/more-screen";
