import type { ServerInfo } from "@mantel/contract/accounts";
import type { ReactNode } from "react";
import { BASE_URL } from "../../api/client";
import { useQuery } from "../../api/queries";
import { Section } from "../../ui/page";
import { AddressList } from "../server/server-addresses";
import { CenteredPage } from "./centered-page";

/** What the QR code opens. Many cameras ignore a code that holds a `mantel://` link itself. */
export function JoinPage(): ReactNode {
  const serverName = useQuery<ServerInfo>("/api/info").data?.name ?? "this server";
  return (
    <CenteredPage
      title={`Join ${serverName}`}
      description="With the Mantel app on this device, you only need your username and password."
    >
      <div className="stack buttons">
        <a className="button primary" href={`mantel://join?address=${encodeURIComponent(BASE_URL)}`}>
          Open in Mantel
        </a>
      </div>
      <Section title="Or type this address into the app">
        <AddressList addresses={[BASE_URL]} />
      </Section>
    </CenteredPage>
  );
}
