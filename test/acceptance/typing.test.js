import { Profiler as MockProfiler } from 'react';
import { buildShift } from '../builders';
import { launch } from '../launch';
import { openTab, tap, type } from '../user';

const mockOnTabsRender = jest.fn();

jest.mock('../../src/navigation/Tabs', () => {
  const { Tabs } = jest.requireActual('../../src/navigation/Tabs');
  return {
    Tabs: () => (
      <MockProfiler id="tabs" onRender={mockOnTabsRender}>
        <Tabs />
      </MockProfiler>
    ),
  };
});

test('typing in the editor renders nothing in the tabs under it', async () => {
  await launch({ shifts: [buildShift()] });
  for (const tab of ['History', 'Summaries', 'Settings', 'Home']) await openTab(tab);
  await tap('Add shift');
  const rendersBefore = mockOnTabsRender.mock.calls.length;

  await type('Notes', 'Ward 4');
  await type('Rest (minutes)', '45');

  expect(rendersBefore).toBeGreaterThan(0);
  expect(mockOnTabsRender).toHaveBeenCalledTimes(rendersBefore);
});
