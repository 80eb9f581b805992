/** Holds a player's controls back until its position and its timeline are known. */
export class TimelineGate {
  /** Null once the gate is open. */
  private commands: (() => void)[] | null = [];

  get isOpen(): boolean {
    return this.commands === null;
  }

  runCommand(command: () => void): void {
    if (this.commands) this.commands.push(command);
    else command();
  }

  open(): void {
    const { commands } = this;
    this.commands = null;
    for (const command of commands ?? []) command();
  }

  /** After a failed load, so that a much later one doesn't run them. */
  discardCommands(): void {
    this.commands &&= [];
  }
}
