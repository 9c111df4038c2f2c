export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: Error): void;
  setUserId(userId: string | null): void;
}

export interface Sharing {
  shareText(content: { title: string; message: string }): Promise<void>;
  /** Renders `html` as an A4 PDF and opens the share sheet. `title` also names the file. */
  sharePdf(content: { title: string; html: string }): Promise<void>;
}

/** The adapters that an entry point passes to the app. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  sharing: Sharing;
}
