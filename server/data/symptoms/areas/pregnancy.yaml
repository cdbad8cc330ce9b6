area: pregnancy
sex: female
ages: [12, 55]
means: [pregnant]
symptoms:
  fewer_movements:
    name: Baby is moving less
    also: reduced fetal movements, baby not moving, fewer kicks, baby not kicking, no fetal movement
  leaking_fluid:
    name: Fluid leaking from the vagina
    also: waters broke, water broken, gush of fluid, ruptured membranes, leaking amniotic fluid, leaking fluid
  contractions:
    name: Regular contractions
    also: contractions, tightenings, labour pains, in labour, belly tightening, uterine contractions
  hard_womb:
    name: A hard, constantly painful bump
    also: rigid uterus, hard uterus
    kindOf: [belly_pain]
  morning_sickness:
    name: Morning sickness
    also: pregnancy sickness, nausea in pregnancy
    kindOf: [nausea]
