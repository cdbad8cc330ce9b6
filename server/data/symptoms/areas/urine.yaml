area: urine
symptoms:
  painful_urination:
    name: Burning or pain when peeing
    also: dysuria, painful urination, burning urination, stinging when peeing, cystitis, pain passing urine, burning when passing urine, uti, water infection, urine infection, peeing razor blades, burning down there
  frequent_urination:
    name: Peeing more often
    also: frequent urination, urinary frequency, peeing a lot, polyuria, increased urination, excessive urination, passing lots of urine, frequency, always need the toilet, needing the toilet all the time, peeing all the time
  night_urination:
    name: Getting up at night to pee
    also: nocturia, peeing at night, waking to urinate
    kindOf: [frequent_urination]
  urgent_urination:
    name: A sudden need to pee
    also: urinary urgency, urgency, urge to pee, urgent need to urinate, rushing to toilet
  blood_in_urine:
    name: Blood in the urine
    also: haematuria, red urine, pink urine
    leastCare: doctor_soon
  cloudy_urine:
    name: Cloudy or smelly urine
    also: cloudy urine, foul smelling urine, smelly urine, strong urine, pyuria
  dark_urine:
    name: Dark urine
    also: brown urine, tea coloured urine, cola coloured urine, concentrated urine
  frothy_urine:
    name: Frothy urine
    also: foamy urine, proteinuria, protein in urine
  little_urine:
    name: Passing very little urine
    also: oliguria, reduced urine output, peeing less, fewer wet nappies, dry nappies, not peeing much, no urine, anuria, no wet nappies, scanty urine, little urine, not peeing, has not peed all day, hardly peeing, nappy dry all day
    emergencyIfSevere: true
    leastCare: doctor_today
  cannot_urinate:
    name: Cannot pee despite a full bladder
    also: urinary retention, cannot pass urine, cannot pee, distended bladder, bladder feels full, need to pee but cannot, blocked catheter, nothing comes out when I pee, bursting but cannot go
    emergencyIfSevere: true
    leastCare: emergency
  weak_stream:
    name: Weak or slow urine stream
    also: weak stream, hesitancy, dribbling urine, straining to pee, poor urine flow, incomplete bladder emptying, trouble starting to pee, trouble urinating, bladder does not feel empty
  urine_leaks:
    name: Leaking urine
    also: urinary incontinence, incontinence, wetting myself, bedwetting, wetting the bed, leaking when coughing or sneezing, stress incontinence, wetting herself, wetting himself
  lost_control:
    name: New loss of bladder or bowel control
    also: loss of bladder control, loss of bowel control, faecal incontinence, bowel incontinence, soiling, pooed myself, cannot control bladder, cannot control bowels, cannot feel when I pee, cannot tell when I need to pee
    leastCare: doctor_today
  flank_pain:
    name: Pain in the side, below the ribs
    also: flank pain, loin pain, kidney pain, side pain, costovertebral angle tenderness, pain in side and back, renal angle tenderness, cva tenderness, stitch in side
    emergencyIfSevere: true
  flank_to_groin_pain:
    name: Waves of pain from the side to the groin
    also: loin to groin pain, flank pain spreading to groin, renal colic, pain spreading to groin, back pain spreading to groin, colicky flank pain, pain in side and groin, pain from back to groin
    kindOf: [flank_pain]
    emergencyIfSevere: true
  genital_sores:
    name: Sores or blisters on the genitals
    also: genital ulcers, genital blisters, sores on penis, vulval ulcers, vaginal blisters, chancre, genital warts, painful genital sores
    leastCare: doctor_soon
  genital_itch:
    name: Itching or a rash in the groin or genitals
    also: genital itching, itchy groin, jock itch, groin rash, genital rash, itchy testicles, rash on inner thighs, sweat rash, chafing
    canWaitIfSevere: true
  painful_sex:
    name: Pain during sex
    also: dyspareunia, painful intercourse
    ages: [16, 120]
  low_libido:
    name: Less interest in sex
    also: low libido, low sex drive, loss of libido
    ages: [16, 120]
  infertility:
    name: Trouble conceiving
    also: infertility, cannot get pregnant, trying for a baby, not getting pregnant
    leastCare: doctor_soon
    ages: [16, 60]
