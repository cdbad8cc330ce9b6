name: Sertraline
ingredients: [sertraline]
route: oral
class: SSRI antidepressant
category: mental_health
otherNames: [sertraline hydrochloride]
brands: [Zoloft, Lustral, Serta, Daxid, Altruline, Eleva]
setId: 957ba196-0b9b-4cda-bd15-28357ced8d2f
boxedWarning: Antidepressants can bring on suicidal thoughts or actions in children, teenagers and young adults. Watch for worsening mood, especially at the start and after a dose change, and get help at once.
uses: Treats depression, panic attacks, social anxiety, obsessive-compulsive disorder (OCD), post-traumatic stress and severe premenstrual mood symptoms.
dosage: Adults start on 50 mg a day for depression or OCD, and 25 mg for panic, social anxiety or post-traumatic stress. The dose can go up weekly to at most 200 mg, with lower limits for premenstrual symptoms and mild liver disease; it is not advised with worse liver disease. Children aged 6 to 12 with OCD start on 25 mg.
doseFacts:
  - { label: Adult starting dose, value: 25–50 mg }
  - { label: Daily limit, value: 200 mg }
interactions: It must not be taken with pimozide, or within 14 days of an MAOI, including linezolid. Tramadol, triptans, lithium, St John's wort and other antidepressants can cause serotonin syndrome. Aspirin, anti-inflammatory painkillers and blood thinners make bleeding more likely.
warnings: Fever with agitation, sweating and twitching muscles is an emergency, as is a seizure or a painful red eye. Report unusually high mood, or confusion and unsteadiness, which can mean low sodium. Stopping suddenly causes withdrawal, so any reduction is made slowly with your prescriber.
pregnancy: Studies overall show no rise in birth defects. Use near the birth slightly raises the risk of heavy bleeding and of breathing or feeding trouble in the newborn. Untreated depression is harmful too, so decide with your prescriber.
breastfeeding: Only low levels reach the milk, and it is one of the antidepressants most often chosen while breastfeeding.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: Alcohol can add to drowsiness and worsen low mood.
cautionWith: [liver_disease, epilepsy]
