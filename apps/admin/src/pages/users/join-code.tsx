import type { ServerAddresses } from "@mantel/contract/addresses";
import { QRCodeSVG } from "qrcode.react";
import { useState, type ReactNode } from "react";
import { useQuery } from "../../api/queries";
import { Choice } from "../../ui/fields";
import { LoadedAddresses } from "../server/server-addresses";

/** The quiet zone that the QR standard requires, in modules. */
const MARGIN_SIZE = 4;

function JoinCard({ ownAddresses }: { ownAddresses: string[] }): ReactNode {
  const publicUrl = useQuery<ServerAddresses>("/api/addresses").data?.publicUrl;
  const addresses = [...new Set(publicUrl ? [...ownAddresses, publicUrl] : ownAddresses)];
  const [address, setAddress] = useState(addresses[0] ?? "");
  return (
    <div className="card join">
      <QRCodeSVG value={`${address}/join`} level="M" marginSize={MARGIN_SIZE} title="QR code to join" />
      <div className="stack grow">
        <div>
          <p className="row-title">Scan with the phone’s camera</p>
          <p className="hint">Or type this address into the Mantel app.</p>
        </div>
        <ul aria-label="Server address">
          <li className="address">{address}</li>
        </ul>
        {addresses.length > 1 && (
          <Choice
            label="Where the phone connects"
            options={addresses.map((value) => ({
              value,
              label: value === publicUrl ? "Away from home" : new URL(value).hostname,
            }))}
            value={address}
            onChange={setAddress}
          />
        )}
      </div>
    </div>
  );
}

/** A QR code of the server's join page. It holds no secret. */
export function JoinCode(): ReactNode {
  return <LoadedAddresses>{(addresses) => <JoinCard ownAddresses={addresses} />}</LoadedAddresses>;
}
