import type { Database as SqlJsDatabase } from 'sql.js';

import type { FakeDevice } from './FakeDevice';

const WRITE_STATEMENT_PATTERN = /^(insert|update|delete)\b/i;

type ActionResult = {
  hasDied: boolean;
  /** The names of the death points that the action reached, in order. */
  reachedPoints: string[];
};

/** Kills the process at a death point: before or after a database commit or a ringer write. */
export class ProcessDeathInjector {
  private reachedPoints: string[] = [];
  private deathIndex: number | null = null;
  private isDead = false;
  private isInTransaction = false;

  constructor(
    private readonly device: FakeDevice,
    sqlite: SqlJsDatabase,
  ) {
    this.interceptStatements(sqlite);
    this.interceptRingerWrites();
  }

  /** Runs `action` up to its death point `deathIndex`, or to its end. */
  async runAction(
    action: () => Promise<unknown>,
    deathIndex: number | null,
  ): Promise<ActionResult> {
    this.reachedPoints = [];
    this.deathIndex = deathIndex;
    try {
      await action();
    } catch (error) {
      if (!this.isDead) throw error;
    }

    const hasDied = this.isDead;
    this.isDead = false;
    this.deathIndex = null;
    if (hasDied) await this.device.killProcess();
    return { hasDied, reachedPoints: [...this.reachedPoints] };
  }

  private interceptStatements(sqlite: SqlJsDatabase): void {
    const prepare = sqlite.prepare.bind(sqlite);
    sqlite.prepare = (sql, parameters) => {
      // Code that catches the error must not continue. The rollback stands in for SQLite's recovery.
      if (this.isDead && sql !== 'rollback') throw new Error(`The process died before "${sql}"`);

      const statement = prepare(sql, parameters);
      const run = statement.run.bind(statement);
      statement.run = (values) => this.runStatement(sql, () => run(values));
      return statement;
    };
  }

  private runStatement<Result>(sql: string, run: () => Result): Result {
    const isCommit = this.isInTransaction ? sql === 'commit' : WRITE_STATEMENT_PATTERN.test(sql);
    if (isCommit) this.reachPoint('before commit');
    const result = run();
    if (sql.startsWith('begin')) this.isInTransaction = true;
    if (sql === 'commit' || sql === 'rollback') this.isInTransaction = false;
    if (isCommit) this.reachPoint('after commit');
    return result;
  }

  private interceptRingerWrites(): void {
    const { ringer } = this.device;
    const setMode = ringer.setMode.bind(ringer);
    ringer.setMode = async (mode) => {
      this.reachPoint('before ringer write');
      const readBack = await setMode(mode);
      this.reachPoint('after ringer write');
      return readBack;
    };
  }

  private reachPoint(name: string): void {
    if (this.reachedPoints.length === this.deathIndex) this.isDead = true;
    this.reachedPoints.push(name);
    if (this.isDead) throw new Error(`The process died ${name}`);
  }
}
