import type { ReviewTarget } from '@halewise/core/care/review';
import { addDays, localMoment } from '@halewise/core/time/calendar';
import { recomputeRating } from '@halewise/server/care/reviews/rating';
import { appointments, reviews } from '@halewise/server/care/tables';
import { DOCTORS } from './care-places';
import { demoId, wobble, type Demo } from './demo';
import { seedUser } from './seed-user';

const REVIEWERS = [
  'Valentina Ramos',
  'Sebastián Cruz',
  'Micaela Torres',
  'Facundo Gil',
  'Rocío Blanco',
  'Emiliano Soto',
  'Graciela Pintos',
  'Lautaro Ferro',
];

const TEXTS = {
  doctor: {
    pleased: [
      'Listened properly and explained every step. I never felt rushed.',
      'Kind, thorough and right on time.',
      'Phoned me the next day to ask how I was getting on.',
      'Clear answers, and a plan that I could follow at home.',
      '',
      'Remembered me from last year, and had read my notes.',
      'Patient with all of my questions.',
      'Straight to the point, in the best way.',
    ],
    mixed: [
      'Good advice, but the visit started half an hour late.',
      'Knows the subject, though it all felt a little quick.',
    ],
  },
  facility: {
    pleased: [
      'Clean, calm and easy to find your way around.',
      'The front desk had everything ready when I arrived.',
      'Step-free from the street, and a quiet room for feeding.',
      'My results were in the app before I got home.',
      '',
      'Seen within ten minutes of arriving.',
      'The nurses could not have been kinder.',
      'The bus stops right outside.',
    ],
    mixed: ['Good care, but a crowded waiting room.', 'Hard to reach by phone in the morning.'],
  },
};

function reviewOf(
  target: ReviewTarget,
  authorId: string,
  name: string,
  writtenAt: string,
): typeof reviews.$inferInsert {
  const stars = Math.min(5, Math.round(4.75 + 1.5 * wobble(`stars/${name}/${target.targetId}`)));
  const texts = TEXTS[target.targetType][stars > 3 ? 'pleased' : 'mixed'];
  const text = texts[REVIEWERS.indexOf(name) % texts.length] ?? '';
  return { ...target, authorId, stars, text, writtenAt };
}

/** Townspeople who each saw about half of the doctors, and reviewed them and their facilities. */
export async function seedReviews({ parts, today }: Demo): Promise<void> {
  const visits: (typeof appointments.$inferInsert)[] = [];
  const written: (typeof reviews.$inferInsert)[] = [];

  for (const [place, name] of REVIEWERS.entries()) {
    const author = await seedUser(parts, `reviewer${place}@example.net`, {
      name,
      birthDate: '1985-06-15',
      sex: 'other',
    });
    for (const doctor of DOCTORS.filter(({ id }) => wobble(`saw/${name}/${id}`) > -0.1)) {
      const id = demoId(`visit/${name}/${doctor.id}`);
      const start = localMoment(addDays(today, Math.round(90 * wobble(id)) - 100), '10:00').toISOString();
      visits.push({
        id,
        patientId: author.id,
        doctorId: doctor.id,
        start,
        reason: 'Check-up.',
        status: 'completed',
        createdAt: start,
      });
      written.push(
        reviewOf({ targetType: 'doctor', targetId: doctor.id }, author.id, name, start),
        reviewOf({ targetType: 'facility', targetId: doctor.facilityId }, author.id, name, start),
      );
    }
  }

  await parts.db.transaction(async (tx) => {
    await tx.insert(appointments).values(visits).onConflictDoNothing();
    const added = await tx.insert(reviews).values(written).onConflictDoNothing().returning();
    const targets = new Map(added.map((review) => [review.targetId, review]));
    for (const target of targets.values()) await recomputeRating(tx, target);
  });
}
