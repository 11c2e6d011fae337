export function MissionsTab({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
