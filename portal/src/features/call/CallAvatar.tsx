import { getInitials } from '@calendula/common';
import { Box } from '@mantine/core';
import { mdiAccount } from '@mdi/js';
import { Icon } from '../../ui';
import classes from './Call.module.css';

export function CallAvatar({ name, size }: { name?: string; size: number }) {
  return (
    <Box aria-hidden w={size} h={size} fz={size * 0.38} className={classes.avatar}>
      {name ? getInitials(name) : <Icon path={mdiAccount} size={size / 2} />}
    </Box>
  );
}
