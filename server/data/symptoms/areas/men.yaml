area: men
sex: male
symptoms:
  testicle_pain:
    name: Pain in a testicle
    also: scrotal pain, sore balls
    needsDoctor: true
  sudden_testicle_pain:
    name: Sudden, severe pain in a testicle
    also: sudden testicular pain, high riding testicle, twisted testicle, sudden scrotal pain
    kindOf: [testicle_pain]
  testicle_swelling:
    name: Swollen testicle or scrotum
    also: swollen testicle, scrotal swelling, red scrotum
    needsDoctor: true
  testicle_lump:
    name: A lump in a testicle
    also: hard testicle, scrotal lump, heavy scrotum, painless testicular lump
    needsDoctor: true
  penis_discharge:
    name: Discharge from the penis
    also: urethral discharge, pus from penis
    needsDoctor: true
  sore_penis:
    name: Red, sore tip of the penis
    also: sore penis, itchy penis, swollen foreskin, red foreskin
  perineal_pain:
    name: Pain between the scrotum and back passage
    also: perineal pain, prostate pain, painful ejaculation
  erection_trouble:
    name: Trouble with erections
    also: erectile dysfunction, impotence
  lasting_erection:
    name: An erection that will not go down
    also: priapism, painful erection, prolonged erection
