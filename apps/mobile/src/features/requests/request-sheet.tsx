import type { MediaRequest, RequestUpdate } from "@mantel/contract/requests";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { activeAccountAtom } from "../../data/saved-servers";
import { useAction } from "../../data/use-action";
import { useLiveRequests, useRequestActions } from "../../data/use-requests";
import { PendingSheet } from "../../items/states/pending-sheet";
import { Button } from "../../ui/button";
import { ConfirmationSheet } from "../../ui/confirmation-sheet";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { Footnote, Text } from "../../ui/text";
import { FieldError } from "../../ui/text-field";
import { spacing } from "../../ui/tokens";
import { DateField, DatePicker } from "./date-field";
import { DownloadStatus } from "./download-status";
import { LinkedItems } from "./linked-items";
import { OptionField } from "./option-field";
import { getRequestKindLabel, STATUS_OPTIONS } from "./request-text";
import { StatusLine } from "./status-line";

interface RequestProps {
  request: MediaRequest;
  onWithdraw: () => void;
}

function RequestSummary({ request, byline }: { request: MediaRequest; byline: string }): ReactNode {
  return (
    <>
      <View>
        <Text variant="button">{request.title}</Text>
        <Footnote>{`${getRequestKindLabel(request.kind)} · requested by ${byline}`}</Footnote>
        {request.note && <Text style={styles.note}>{`“${request.note}”`}</Text>}
        {request.acquisition && <DownloadStatus acquisition={request.acquisition} />}
      </View>
      <LinkedItems title="In your library" items={request.item ? [request.item] : []} />
    </>
  );
}

function MemberSheet({ request, onWithdraw }: RequestProps): ReactNode {
  const label = request.status === "pending" || request.status === "approved" ? "Withdraw" : "Remove";
  return (
    <Sheet
      title="Your request"
      footer={<Button label={`${label} request`} variant="danger" onPress={onWithdraw} />}
    >
      <RequestSummary request={request} byline="you" />
      <StatusLine request={request} />
    </Sheet>
  );
}

function AdministratorSheet({ request, onWithdraw }: RequestProps): ReactNode {
  const { updateRequest } = useRequestActions();
  // Only what was touched is sent, so that a status which a scan has set meanwhile stays.
  const [update, setUpdate] = useState<RequestUpdate>({});
  const { status = request.status, releaseDate = request.releaseDate } = update;
  const save = useAction(() => updateRequest(request.id, update).then(goBack));
  const retry = useAction(() => updateRequest(request.id, { status: "approved" }));
  const errorMessage = save.errorMessage ?? retry.errorMessage;
  const [isPickingDate, setIsPickingDate] = useState(false);

  if (isPickingDate) {
    return (
      <DatePicker
        label="Release date"
        value={releaseDate}
        onCancel={() => setIsPickingDate(false)}
        onChange={(value) => {
          setUpdate({ ...update, releaseDate: value });
          setIsPickingDate(false);
        }}
      />
    );
  }
  return (
    <Sheet
      title="Edit request"
      footer={
        <>
          <FieldError message={errorMessage} />
          <View style={styles.buttons}>
            <Button label="Delete" variant="danger" onPress={onWithdraw} />
            <Button label="Save" isLoading={save.isRunning} onPress={save.run} fillsRow />
          </View>
        </>
      }
    >
      <RequestSummary request={request} byline={request.username} />
      {request.acquisition?.state === "failed" && (
        <Button
          label="Try the download again"
          variant="secondary"
          size="medium"
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      )}
      <OptionField
        label="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={(value) => setUpdate({ ...update, status: value })}
      />
      <DateField label="Release date" value={releaseDate} onPress={() => setIsPickingDate(true)} />
    </Sheet>
  );
}

function WithdrawalSheet({ request }: { request: MediaRequest }): ReactNode {
  const { withdrawRequest } = useRequestActions();
  const withdrawal = useAction(() => withdrawRequest(request.id).then(goBack));
  return (
    <ConfirmationSheet
      title="Remove this request?"
      message={`“${request.title}” leaves the list of requests. Nothing leaves your library.`}
      action={{ label: "Remove", isLoading: withdrawal.isRunning, onPress: withdrawal.run }}
    >
      <FieldError message={withdrawal.errorMessage} />
    </ConfirmationSheet>
  );
}

export function RequestSheet({ requestId }: { requestId: string }): ReactNode {
  const query = useLiveRequests();
  const isAdmin = useAtomValue(activeAccountAtom)?.isAdmin;
  // A copy, as the request leaves the list while the sheet is still closing.
  const [requestToWithdraw, setRequestToWithdraw] = useState<MediaRequest | null>(null);
  const request = query.data?.find(({ id }) => id === requestId);

  if (requestToWithdraw) return <WithdrawalSheet request={requestToWithdraw} />;
  if (request) {
    const RoleSheet = isAdmin ? AdministratorSheet : MemberSheet;
    return <RoleSheet request={request} onWithdraw={() => setRequestToWithdraw(request)} />;
  }
  if (!query.data) return <PendingSheet title="Request" query={query} />;
  return (
    <Sheet title="Request">
      <Text color="textSecondary">This request has been withdrawn.</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
  buttons: { flexDirection: "row", gap: 10, paddingTop: spacing.xs },
});
