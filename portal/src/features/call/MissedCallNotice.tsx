export function MissedCallNotice({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
