import { causeOf } from '../formats/errors';

/** Collects the parts that failed, so that one of them never takes the others with it. */
export class Warnings {
  private readonly messages = new Set<string>();

  get list(): string[] {
    return [...this.messages];
  }

  add(message: string): void {
    this.messages.add(message);
  }

  /** Notes the failure and returns its cause. */
  failed(part: string, error: unknown): string {
    const cause = causeOf(error);
    this.add(`${part} could not be read: ${cause}.`);
    return cause;
  }

  async attempt<T>(part: string, read: () => Promise<T>): Promise<T | null> {
    try {
      return await read();
    } catch (error) {
      this.failed(part, error);
      return null;
    }
  }
}
