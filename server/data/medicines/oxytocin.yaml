name: Oxytocin
ingredients: [oxytocin]
route: injection
class: Hormone that contracts the womb
category: womens_health
otherNames: []
brands: [Pitocin, Syntocinon]
setId: 6e5a66fc-e507-497c-b5ce-44a8c95898ad
boxedWarning: It is meant for starting labour when there is a medical reason. There is too little evidence to support using it for induction by choice alone.
uses: Starts or strengthens labour, and prevents or controls heavy bleeding after a birth or miscarriage.
dosage: In labour, a drip begins at 0.5 to 1 milliunit a minute and is turned up every 30 to 60 minutes until contractions are regular. After the birth it is given by drip or as an injection into a muscle.
interactions: Medicines that tighten blood vessels, given with some spinal anaesthetics, can combine with it to cause very high blood pressure. Misoprostol and dinoprostone strengthen its effect on the womb.
warnings: Overly strong contractions can distress the baby or tear the womb, so both of you are monitored throughout. It is not used to bring on labour when a vaginal birth is unsafe, as with a placenta covering the cervix or a baby lying sideways. Tell staff about any earlier caesarean or womb surgery, and about constant pain, headache or confusion during the drip.
pregnancy: It is given only under hospital supervision, and wide experience gives no reason to expect birth defects.
breastfeeding: It matches the hormone that your body makes during feeds, and you can breastfeed straight after it.
pregnancyRisk: low
breastfeedingRisk: low
