import { ChoiceSheet } from "../../../../features/settings/choice-views";
import { createRoute } from "../../../../shell/create-route";

export default createRoute<{ name: string }>(({ name }) => <ChoiceSheet name={name} />);
