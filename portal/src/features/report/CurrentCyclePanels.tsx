export function CurrentCyclePanels({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
