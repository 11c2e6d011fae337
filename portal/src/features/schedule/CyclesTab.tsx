export function CyclesTab({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
