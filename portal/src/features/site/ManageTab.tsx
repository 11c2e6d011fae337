export function ManageTab({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
