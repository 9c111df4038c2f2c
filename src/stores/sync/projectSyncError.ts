const USER_MESSAGES = {
  signedOut: 'You’ve been signed out. Sign in again to carry on.',
  unsaved: 'This phone couldn’t save your build. Free up some space, then try again.',
  deleted: 'This build was deleted on another device.',
  replaced: 'This build has just changed on another device. Check it, then try again.',
  ordersChanged:
    'An order for this build has just been paid or refunded. Check what’s left to buy.',
  rejected: 'We couldn’t save this build to your account. Open the build to see why.',
} as const;

type SyncFailureReason = keyof typeof USER_MESSAGES;

/** A sync failure other than a failed request, which is an `ApiError`. */
export class ProjectSyncError extends Error {
  readonly reason: SyncFailureReason;
  readonly userMessage: string;

  constructor(reason: SyncFailureReason) {
    super(`Project sync failed with reason ${reason}`);
    this.name = 'ProjectSyncError';
    this.reason = reason;
    this.userMessage = USER_MESSAGES[reason];
  }
}
