area: pregnancy
means: [pregnant]
symptoms:
  fewer_movements:
    name: Baby is moving less
    also: reduced fetal movements, baby not moving, fewer kicks, baby not kicking, no fetal movement, cannot feel baby, baby is quiet, baby stopped moving, baby kicking less, have not felt baby move, no kicks, less movement
  leaking_fluid:
    name: Fluid leaking from the vagina
    also: waters broke, water broken, gush of fluid, ruptured membranes, leaking amniotic fluid, leaking fluid, trickle of water, waters gone, wet underwear, watery leak, leaking water, fluid running down legs
  contractions:
    name: Regular contractions
    also: contractions, tightenings, labour pains, in labour, belly tightening, uterine contractions, regular cramps, pains every few minutes, mucus plug, bloody show
  baby_coming:
    name: An urge to push, or the cord or baby is showing
    also: urge to push, cord coming out, cord prolapse, giving birth now, cord hanging out, baby is being born, crowning
  practice_contractions:
    name: Painless tightenings now and then
    also: braxton hicks, practice contractions, irregular tightenings, false labour, painless tightenings
  hard_womb:
    name: A hard, constantly painful bump
    also: rigid uterus, hard uterus, bump is hard, bump rock hard
    kindOf: [belly_pain]
  morning_sickness:
    name: Morning sickness
    also: pregnancy sickness, nausea in pregnancy
    kindOf: [nausea]
