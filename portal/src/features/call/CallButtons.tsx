export function CallButtons({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
