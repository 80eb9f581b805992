import { expect } from "../harness";
import { captureFlow, PHONE_SIZES } from "../harness/flow-variants";
import { getFaultRoute, PLAYER_FAULTS } from "../harness/player-faults";

captureFlow("player faults", [...PHONE_SIZES, "tablet"], async ({ page, server, startApp, saveImage }) => {
  for (const fault of PLAYER_FAULTS) {
    const endFault = await fault.startFault(page);
    await startApp(await getFaultRoute(server, fault));
    await expect(page.getByText(fault.expectedText).last()).toBeAttached();
    await saveImage(fault.name);
    await endFault();
  }
});
