import { formatCoordinates } from '@halewise/core/geo/coordinates';
import { screen } from '@testing-library/react-native';
import { crewOnDutyAt, newTown, openAppAt } from '../support/crews';
import { tap } from '../support/phone';

async function givenAnAcceptedRequest() {
  const town = newTown();
  const crew = await crewOnDutyAt(town.kmAway(4));
  await openAppAt(town.home);
  await tap('Ambulance');
  await tap('Send request');
  await screen.findByText('Request sent');
  await crew.send('accept');
  await screen.findByText('About 12 minutes');
  return { town, crew };
}

describe('when the crew that accepted a request moves', () => {
  test("the patient's marker and ETA follow it", async () => {
    const { town, crew } = await givenAnAcceptedRequest();

    await crew.driveTo(town.kmAway(1));

    expect(await screen.findByText('About 3 minutes')).toBeOnTheScreen();
    expect(screen.getByText('1.0 km away · a rough estimate')).toBeOnTheScreen();
    expect(screen.getByLabelText('The ambulance')).toHaveAccessibilityValue({
      text: formatCoordinates(town.kmAway(1)),
    });
  });

  test('the status changes', async () => {
    const { crew } = await givenAnAcceptedRequest();

    await crew.send('set-off');

    expect(await screen.findByText('Ambulance on its way')).toBeOnTheScreen();
  });
});
