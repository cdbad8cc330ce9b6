name: Bupropion
ingredients: [bupropion]
route: oral
class: Antidepressant and stop-smoking aid
category: mental_health
otherNames: [amfebutamone]
brands: [Wellbutrin, Wellbutrin XL, Wellbutrin SR, Zyban, Aplenzin, Forfivo XL, Budeprion, Bupron]
setId: bcbef1b4-a135-4231-bc65-7d0b335260e8
boxedWarning: Like other antidepressants, it can increase suicidal thoughts in children and young adults. Report any worsening of mood straight away.
uses: Treats depression and prevents winter depression. One brand is used to help people stop smoking.
dosage: The once-daily XL tablet starts at 150 mg in the morning. For depression it may go up to 300 mg after 4 days. Swallow it whole; SR and plain tablets follow other schedules.
doseFacts:
  - { label: XL start, value: 150 mg }
  - { label: XL usual target, value: 300 mg }
  - { label: How often, value: Each morning }
interactions: It must not be taken within 14 days of an MAOI. It raises the levels of many antidepressants, antipsychotics and metoprolol, and can weaken tamoxifen. Tramadol adds to the risk of fits.
warnings: It can cause fits, so it is ruled out by epilepsy, past or present anorexia or bulimia, and sudden withdrawal from alcohol or sedatives. Never double a dose. It may raise blood pressure or bring on agitation or mania.
pregnancy: Studies of early pregnancy have found no overall increase in birth defects.
breastfeeding: It passes into milk, and a few breastfed babies have had fits, though the link is unproven. Get help at once for any jerking or poor feeding.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: Keep alcohol to a minimum. Heavy drinking, or stopping it abruptly, makes a fit more likely.
cautionWith: [epilepsy, high_blood_pressure, liver_disease]
