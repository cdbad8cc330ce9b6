- name: Middle ear infection (acute otitis media)
  howCommon: common
  ages: [0.3, 35]
  course: [4h, 7d]
  always: [ear_pain]
  usually: [fever]
  often: [fussy, runny_nose, blocked_nose, poor_sleep, hearing_loss, cough, poor_appetite]
  sometimes: [ear_discharge, blocked_ear, vomiting, high_fever, slight_fever, headache, poor_feeding, crying_bouts]
  risks: { recent_cold: 3 }
  care: doctor_today
  specialty: general_practice
  advice: Have the eardrum looked at, as some ear infections need antibiotics. Paracetamol or ibuprofen eases the pain. Put nothing in the ear.
  emergencyIf: there is swelling behind the ear, a stiff neck or unusual drowsiness.

- name: Swimmer's ear (otitis externa)
  howCommon: common
  ages: [5, 120]
  course: [1d, 3w]
  always: [ear_pain]
  usually: [outer_ear_pain, itchy_ear]
  often: [ear_discharge, blocked_ear, hearing_loss]
  sometimes: [slight_fever]
  care: doctor_soon
  raisedBy: [diabetes, weak_immune_system]
  specialty: general_practice
  advice: Prescription ear drops clear it in about a week. Keep the ear dry and do not use cotton buds.
  emergencyIf: redness spreads around the ear with a high fever, or the face droops.

- name: Earwax build-up
  howCommon: common
  course: [1d, 3m]
  usually: [blocked_ear, hearing_loss]
  sometimes: [tinnitus, ear_pain, itchy_ear, dizziness]
  care: self_care
  specialty: general_practice
  advice: Use a few drops of olive oil or pharmacy ear drops twice a day for a week. Do not use cotton buds.
  emergencyIf: hearing vanishes suddenly, or the face droops.

- name: Blocked ear tube (Eustachian tube dysfunction, glue ear)
  howCommon: uncommon
  course: [1d, 6w]
  always: [blocked_ear]
  often: [hearing_loss, blocked_nose]
  sometimes: [ear_pain, tinnitus, unsteady]
  risks: { recent_cold: 4, allergies: 2 }
  care: self_care
  specialty: general_practice
  advice: It usually clears within weeks of a cold or flight. Swallowing, yawning and a salt-water nose spray help.
  emergencyIf: hearing vanishes suddenly, or there is swelling behind the ear.

- name: Perforated eardrum
  howCommon: rare
  course: [0h, 2w]
  usually: [hearing_loss, ear_pain, ear_discharge]
  often: [tinnitus, injury]
  sometimes: [dizziness]
  care: doctor_soon
  specialty: ear_nose_throat
  advice: Keep the ear dry, use no drops, and have it looked at. Most heal within two months.
  emergencyIf: clear fluid or blood leaks from the ear after a blow to the head.

- name: Mastoiditis
  howCommon: rare
  ages: [0.5, 15]
  course: [2d, 3w]
  always: [swelling_behind_ear]
  usually: [ear_pain, fever]
  often: [ear_discharge, hearing_loss, headache, fussy, high_fever]
  care: emergency
  specialty: ear_nose_throat
  advice: Infection in the bone behind the ear needs antibiotics in hospital now.

- name: Benign positional vertigo (BPPV)
  howCommon: common
  ages: [35, 120]
  femaleShare: 0.65
  course: [2h, 3m]
  always: [vertigo]
  usually: [positional_vertigo]
  often: [nausea, unsteady]
  sometimes: [vomiting]
  care: doctor_soon
  specialty: general_practice
  advice: A doctor can often cure this with a few guided head movements. Get up slowly, and do not drive while dizzy.
  emergencyIf: there is double vision, slurred speech, weakness, or you cannot walk.

- name: Inner ear inflammation (labyrinthitis, vestibular neuritis)
  howCommon: uncommon
  ages: [16, 75]
  course: [4h, 3w]
  always: [vertigo]
  usually: [nausea, unsteady]
  often: [vomiting]
  sometimes: [hearing_loss, tinnitus, positional_vertigo, ear_pain]
  risks: { recent_cold: 4 }
  care: doctor_today
  specialty: general_practice
  advice: Constant vertigo should be examined, and medicine can ease the sickness. Lie still, sip fluids and do not drive.
  emergencyIf: there is double vision, slurred speech, weakness, or you cannot walk.

- name: Ménière's disease
  howCommon: rare
  ages: [25, 70]
  course: [2h, 10y]
  always: [vertigo]
  usually: [tinnitus, hearing_loss, blocked_ear]
  often: [vomiting, unsteady]
  care: doctor_soon
  specialty: ear_nose_throat
  advice: Attacks of vertigo with ringing and muffled hearing need a hearing test. Less salt and caffeine may help.
  emergencyIf: there is double vision, slurred speech or weakness.

- name: Motion sickness (travel sickness)
  howCommon: common
  ages: [2, 60]
  course: [0h, 1d]
  always: [travel_sickness]
  often: [vomiting, dizziness]
  sometimes: [pale_skin, sweating, headache, tiredness]
  care: self_care
  specialty: general_practice
  advice: Sit at the front, look at the horizon and get fresh air. A pharmacist can suggest a remedy to take before the next journey.
  emergencyIf: it goes on after the journey with double vision, slurred speech or trouble walking.

- name: Sudden sensorineural hearing loss
  howCommon: very_rare
  ages: [16, 120]
  course: [0h, 4d]
  always: [sudden_hearing_loss]
  often: [tinnitus, blocked_ear]
  sometimes: [vertigo]
  care: emergency
  specialty: ear_nose_throat
  advice: Hearing that vanishes suddenly is most likely to return if steroids start at once. Go to emergency care.

- name: Age- or noise-related hearing loss and tinnitus
  howCommon: common
  ages: [50, 120]
  course: [2m, 20y]
  usually: [hearing_loss, tinnitus]
  care: doctor_soon
  specialty: ear_nose_throat
  advice: Book a hearing test. Hearing aids and sound therapy work best when started early.
  emergencyIf: hearing vanishes suddenly.
