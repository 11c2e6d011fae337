export function VitalsTab({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
