export { NotFoundScreen as default } from "../items/states/not-found-screen";
