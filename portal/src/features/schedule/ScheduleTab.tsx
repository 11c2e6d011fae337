export function ScheduleTab({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
