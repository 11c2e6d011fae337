import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { useGradeOptions } from './useGradeOptions';

interface Props extends Omit<NativeSelectProps, 'data' | 'value' | 'defaultValue' | 'onChange'> {
  grades: readonly number[];
  /** An option after the grades, such as "Never". */
  lastOption?: { value: string; label: string };
  value?: number;
  onChange: (grade: number) => void;
}

export function GradeSelect({ grades, lastOption, value, onChange, ...props }: Props) {
  const options = useGradeOptions(grades);
  return (
    <NativeSelect
      {...props}
      data={lastOption ? [...options, lastOption] : options}
      value={String(value)}
      onChange={(event) => onChange(Number(event.currentTarget.value))}
    />
  );
}
