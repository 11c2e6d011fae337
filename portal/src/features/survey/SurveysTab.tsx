export function SurveysTab({ participantId }: { participantId: string }) {
  return <span hidden>{participantId}</span>;
}
