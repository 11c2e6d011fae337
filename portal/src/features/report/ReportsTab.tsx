export function ReportsTab({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
