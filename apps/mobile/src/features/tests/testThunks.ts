import type { ListItem } from '@inkgrid/core';
import type { AppThunk } from '../appState/appThunk';
import { getHistoryId } from '../profiles/profileSchema';
import { requireActiveProfile } from '../profiles/profilesSlice';
import { selectRunningTest, testsTable, type Test, type TestSource } from './testsSlice';

/** The attempts of the test's answered items stay in the history. */
export function discardRunningTest(): AppThunk {
  return (dispatch, getState) => {
    const test = selectRunningTest(getState());
    if (test) dispatch(testsTable.removeRows(getHistoryId(requireActiveProfile(getState())), [test.id]));
  };
}

/** Replaces any running test with one of 5 to 30 `items`, and returns its id. */
export function startTest(source: TestSource, items: readonly ListItem[]): AppThunk<string> {
  return (dispatch, getState, { clock, idGenerator }) => {
    const id = idGenerator.createUuid();
    const test: Test = {
      id,
      source,
      createdAt: clock.now(),
      state: 'running',
      correct: 0,
      items: [...items],
    };
    const putTest = testsTable.putRows(getHistoryId(requireActiveProfile(getState())), [test]);
    dispatch(discardRunningTest());
    dispatch(putTest);
    return id;
  };
}
