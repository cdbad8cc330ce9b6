area: men
symptoms:
  testicle_pain:
    name: Pain in a testicle
    also: scrotal pain, sore balls
    emergencyIfSevere: true
    leastCare: doctor_today
  sudden_testicle_pain:
    name: Sudden, severe pain in a testicle
    also: sudden testicular pain, high riding testicle, twisted testicle, sudden scrotal pain, one testicle higher than the other
    kindOf: [testicle_pain]
  testicle_swelling:
    name: Swollen testicle or scrotum
    also: swollen testicle, scrotal swelling, red scrotum
    leastCare: doctor_soon
    emergencyIfSevere: true
  testicle_lump:
    name: A lump in a testicle
    also: hard testicle, scrotal lump, heavy scrotum, painless testicular lump
    leastCare: doctor_soon
  penis_discharge:
    name: Discharge from the penis
    also: urethral discharge, pus from penis, discharge, drip from penis, leaking from penis
    leastCare: doctor_soon
  sore_penis:
    name: Red, sore tip of the penis
    also: sore penis, itchy penis, swollen foreskin, red foreskin
  stuck_foreskin:
    name: Foreskin stuck back, with swelling
    also: paraphimosis, foreskin stuck, foreskin will not go back
    leastCare: emergency
  perineal_pain:
    name: Pain between the scrotum and back passage
    also: perineal pain, prostate pain, painful ejaculation
  erection_trouble:
    name: Trouble with erections
    also: erectile dysfunction, impotence
    ages: [16, 120]
  lasting_erection:
    name: An erection that will not go down
    also: priapism, painful erection, prolonged erection
    leastCare: emergency
