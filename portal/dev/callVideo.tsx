import { colorsByScheme } from '@calendula/common';
import { Badge, Box } from '@mantine/core';
import type { CallVideoProps } from '../src/features/call/ports';

/** A moving test picture that stands in for a camera. Like one, it ignores the theme. */
export function SimulatedVideo({ isLocal }: CallVideoProps) {
  const colors = colorsByScheme.light;
  return (
    <Box pos="relative" h="100%">
      <svg width="100%" height="100%" viewBox="0 0 160 120" preserveAspectRatio="xMidYMid slice">
        <rect width={160} height={120} fill={isLocal ? colors.selected : colors.accentSoft} />
        <g>
          <path d="M36 120c0-28 18-40 44-40s44 12 44 40Z" fill={colors.primary} />
          <circle cx={80} cy={52} r={22} fill={colors.accentLight} />
          <animateTransform
            attributeName="transform"
            type="translate"
            values="-4 0; 4 0; -4 0"
            dur="4s"
            repeatCount="indefinite"
          />
        </g>
      </svg>
      <Badge pos="absolute" bottom={6} left={6}>
        {isLocal ? 'Simulated' : 'Simulated video'}
      </Badge>
    </Box>
  );
}
