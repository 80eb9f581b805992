export { CollectionsScreen as default } from "../../../../features/shell/collections-screen";
