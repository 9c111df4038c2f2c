export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: Error): void;
  setUserId(userId: string | null): void;
}

interface PdfSource {
  /** Also names the file. */
  title: string;
  html: string;
  /** In points. */
  pageFormat: { width: number; height: number; margin: number };
}

export interface Sharing {
  shareText(content: { title: string; message: string }): Promise<void>;
  sharePdf(source: PdfSource): Promise<void>;
}

/** The adapters that an entry point passes to the app. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  sharing: Sharing;
}
