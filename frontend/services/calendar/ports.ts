import type { ComponentType } from 'react';
import type { PermissionState } from '../permissions';

/** On Android, each channel has its own switch in the system's settings. */
export type NotificationChannel = 'reminders' | 'unsent' | 'calls';

/** Shown on the lock screen, so `title` and `body` hold no health details. */
export interface LocalNotification {
  /** Reusing an id replaces that notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The route that a tap opens, such as `/calendar`. */
  route: string;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Date;
  repeatsHourly?: boolean;
}

export interface Notifier {
  /** Reads the permission without prompting. */
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Shows a notification now. Without the permission, nothing appears. */
  show: (notification: LocalNotification) => Promise<void>;
  /** Rejects unless `fireAt` is in the future. */
  schedule: (notification: ScheduledNotification) => Promise<void>;
  /** Removes a notification, whether it is scheduled or already shown. */
  cancel: (id: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /**
   * Sets the one listener for taps, and returns a function that removes it. A tap that came while
   * there was none, such as the one that started the app, is delivered to the next listener.
   */
  onOpen: (listener: (route: string) => void) => () => void;
}

export interface DateTimeDialogProps {
  isVisible: boolean;
  /** The part of `value` that the dialog changes. */
  mode: 'date' | 'time';
  title: string;
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface CalendarPorts {
  notifier: Notifier;
  /** The system's date and time pickers. */
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
