import { STUCK_AFTER_MINUTES } from '@halewise/core/ambulance/stuck-job';

export const crew = {
  title: 'Dispatch',
  duty: {
    on: 'On duty',
    off: 'Off duty',
    sharing: 'Sharing your position',
    untilJobEnds: 'Sharing until this job ends',
    finding: 'Waiting for your position…',
    notSharing: 'Your position is not shared',
    keepRunning:
      'Halewise must stay running while you are on duty. You can lock the phone, but if you close the app, no request will reach you.',
    noticesOff: 'New requests and cancellations will not ring.',
    cannotShare: {
      title: 'Halewise cannot use your location',
      message: 'Requests are matched to where you are. Switch location on, and allow Halewise to use it.',
    },
    stale: {
      title: 'Your position is not getting through',
      message: 'Check the signal and that location is switched on.',
    },
    service: { title: 'On duty', body: 'Halewise is sharing your position and listening for requests.' },
  },
  offDuty: {
    title: 'You are off duty',
    message: 'Go on duty to get requests. Your position is shared, even with the phone locked, until you go off.',
  },
  quiet: { title: 'No requests nearby', message: 'Your phone will ring and buzz when one comes in.' },
  offer: {
    section: (amount: number): string => (amount === 1 ? 'New request' : 'New requests'),
    notice: 'New ambulance request',
    waiting: (time: string): string => `Waiting ${time}`,
    noNote: 'The patient left no note.',
    accept: 'Accept',
    decline: 'Decline',
  },
  job: {
    current: 'Your job',
    patient: 'Patient',
    open: 'Open the job',
    call: 'Call patient',
    noCard: 'The patient did not send an emergency card.',
    next: { accepted: 'We are en route', en_route: 'We are on scene', on_scene: 'Job done' },
    handBack: 'Hand back',
    handBackQuestion: {
      title: 'Hand this job back?',
      message: 'The patient will be told that you are not coming, and other crews will be asked.',
      yes: 'Hand it back',
      no: 'Keep the job',
    },
    finishQuestion: {
      title: 'Finish this job?',
      message: "You will no longer see the patient's card or number.",
      yes: 'Finish job',
      isHarmless: true,
    },
  },
  calledOff: {
    titles: { cancelled: 'The patient cancelled', closed: 'A moderator closed your job' },
    message: (time: string): string => `The job ended at ${time}. You can stand down.`,
  },
  past: {
    title: 'Past jobs',
    outcomes: { done: 'Done', handed_back: 'Handed back', cancelled: 'Cancelled', closed: 'Closed' },
    span: (from: string, to: string): string => `${from} to ${to}`,
    arrivedIn: (minutes: number): string => `On scene in ${minutes} min`,
    didNotArrive: 'Ended before arrival',
    empty: { title: 'No jobs yet', message: 'Jobs are listed here once they end, with nothing about the patient.' },
  },
  stuck: {
    title: 'Stuck jobs',
    subtitle: `A crew has been silent for ${STUCK_AFTER_MINUTES.silent} minutes, or its status has not changed in ${STUCK_AFTER_MINUTES.unchanged}.`,
    formerCrew: 'A crew that has left',
    changed: (status: string, age: string): string => `${status} ${age}`,
    lastHeard: (age: string): string => `Last heard ${age}`,
    call: 'Call crew',
    close: 'Close job',
    closeFor: (unit: string): string => `Close the job of ${unit}`,
    question: {
      title: 'Close this job?',
      message: 'The crew is told. A patient who is still waiting is told to phone the emergency number.',
      label: 'Reason',
      yes: 'Close it',
    },
    empty: { title: 'Nothing is stuck', message: 'Every ambulance job is moving.' },
  },
};
