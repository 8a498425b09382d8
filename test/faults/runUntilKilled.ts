/** The child process of the process-kill tests. It sends itself SIGKILL after the chosen statement has run. */
import { observeConnection } from '../sqlite/observeConnection';
import { openSqliteConnection } from '../sqlite/openSqliteConnection';
import { OPERATIONS, type OperationName } from './operations';

const [filePath, operationName, statementPrefix = '', executionCount] = process.argv.slice(2);
let remainingExecutionCount = Number(executionCount);

const connection = observeConnection(openSqliteConnection(filePath), {
  afterExecute(source) {
    if (source.trim().toLowerCase().startsWith(statementPrefix)) remainingExecutionCount -= 1;
    if (remainingExecutionCount === 0) process.kill(process.pid, 'SIGKILL');
  },
});
// A minimal cache makes SQLite write uncommitted pages to the disk, as a large transaction does.
connection.execSync('PRAGMA cache_size = 1');
void OPERATIONS[operationName as OperationName](connection);
