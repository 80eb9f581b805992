import { getItem } from "../../api/items";
import { useAccount } from "../../data/account-provider";

/**
 * Returns the function that fetches new artwork URLs for an item. A password change or a new login ends the stored
 * ones, and no screen's query refetches the queue's albums or the open book.
 */
export function useArtworkRenewal(): (itemId: string) => void {
  const { client, items } = useAccount();
  return (itemId) =>
    void client.send(getItem(itemId)).then(
      ({ id, kind, title, artworkUrl, backdropUrl }) =>
        items.receive([{ id, kind, title, artworkUrl, backdropUrl }], true),
      // The view already shows its placeholder.
      () => {},
    );
}
