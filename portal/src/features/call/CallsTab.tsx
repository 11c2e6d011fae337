export function CallsTab({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
