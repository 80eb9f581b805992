import type { EditionLink } from "@mantel/contract/editions";
import { BookHeadphones, Link2, Unlink } from "lucide-react";
import { useState, type ReactNode } from "react";
import { sendRequest } from "../../api/client";
import { useQuery } from "../../api/queries";
import { Button, IconButton } from "../../ui/button";
import { Confirmation } from "../../ui/dialog";
import { EmptyState } from "../../ui/empty-state";
import { formatCount, joinFacts } from "../../ui/format";
import { LoadedList } from "../../ui/loaded";
import { Page } from "../../ui/page";
import { IconTile, Row, Status } from "../../ui/row";
import { EditionDialog } from "./edition-dialog";
import { LinkDialog } from "./link-dialog";

function LinkRow({ link }: { link: EditionLink }): ReactNode {
  const [openDialog, setOpenDialog] = useState<"edit" | "unlink">();
  const closeDialog = (): void => setOpenDialog(undefined);
  const pairCount = link.chapterPairs.length;
  return (
    <Row
      leading={<IconTile icon={BookHeadphones} />}
      title={link.ebookTitle}
      onClick={() => setOpenDialog("edit")}
      subtitle={joinFacts([
        link.audiobookTitle !== link.ebookTitle && `With “${link.audiobookTitle}”`,
        link.linkMode === "shared" ? "One shared position" : "Separate positions",
      ])}
      detail={
        pairCount > 0 ? (
          <Status tone="success">{formatCount(pairCount, "chapter")} paired</Status>
        ) : (
          <Status tone="accent">Approximate: no chapters paired</Status>
        )
      }
    >
      <IconButton label={`Unlink ${link.ebookTitle}`} icon={Unlink} onClick={() => setOpenDialog("unlink")} />
      {openDialog === "edit" && <EditionDialog link={link} onClose={closeDialog} />}
      {openDialog === "unlink" && (
        <Confirmation
          title={`Unlink ${link.ebookTitle}?`}
          actionLabel="Unlink"
          onClose={closeDialog}
          onConfirm={() => sendRequest("DELETE", `/api/admin/edition-links/${link.ebookId}`)}
        >
          <p>Everyone keeps their position in both editions. Scans won’t link the two again.</p>
        </Confirmation>
      )}
    </Row>
  );
}

export function EditionsPage(): ReactNode {
  const links = useQuery<EditionLink[]>("/api/admin/edition-links");
  const [isLinking, setIsLinking] = useState(false);
  const emptyState = (
    <EmptyState
      icon={BookHeadphones}
      title="No linked editions"
      message="Link a book with its audiobook to switch between reading and listening."
    />
  );
  return (
    <Page
      title="Editions"
      description="Mantel links an ebook and an audiobook that have the same title and author. Open a link to change it."
      actions={
        <Button variant="primary" icon={Link2} onClick={() => setIsLinking(true)}>
          New link
        </Button>
      }
    >
      <LoadedList query={links} empty={emptyState}>
        {(link) => <LinkRow key={link.ebookId} link={link} />}
      </LoadedList>
      {isLinking && <LinkDialog onClose={() => setIsLinking(false)} />}
    </Page>
  );
}
