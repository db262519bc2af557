import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const LISTENING_LOG_PATTERN = /msg="dev server listening" url=(\S+) /;

/** A process of the Go dev server. It keeps its port and its data across `kill` and `start`. */
export class ServerProcess {
  /** The system assigns the port at the first start. */
  url = 'http://127.0.0.1:0';
  /** Everything that the server has logged. */
  log = '';
  private child?: ChildProcess;

  constructor(
    private readonly executablePath: string,
    private readonly args: string[]
  ) {}

  /** Resolves once the server listens. `environment` adds settings to those of this process. */
  async start(environment: Record<string, string> = {}): Promise<void> {
    const child = spawn(this.executablePath, ['-addr', new URL(this.url).host, ...this.args], {
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    this.child = child;
    const logOffset = this.log.length;

    this.url = await new Promise((resolve, reject) => {
      child.stderr.setEncoding('utf8').on('data', (text: string) => {
        this.log += text;
        const url = LISTENING_LOG_PATTERN.exec(this.log.slice(logOffset))?.[1];
        if (url) {
          resolve(url);
        }
      });
      child.on('error', reject);
      child.on('close', code =>
        reject(new Error(`dev server exited with code ${code}:\n${this.log}`))
      );
    });
  }

  /** Ends the process with SIGKILL, which gives it no chance to flush or shut down. */
  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) {
      await once(this.child, 'exit');
    }
    this.child = undefined;
  }
}
