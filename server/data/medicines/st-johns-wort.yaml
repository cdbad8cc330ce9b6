name: St John's wort
ingredients: [st. john's wort extract]
route: oral
class: Herbal remedy for low mood
category: supplements
otherNames: [hypericum, Hypericum perforatum, Saint John's wort, St. John's wort]
brands: [Kira, Karma]
setId: null
isOverTheCounter: true
uses: A herbal remedy taken for mild low mood. It is not a treatment for severe depression.
dosage: Products vary widely in strength, so keep to one brand and follow its pack. Tell your prescriber before starting or stopping, because the levels of your other medicines can shift either way.
interactions: It makes many medicines fail, including contraceptive pills and implants, blood thinners, digoxin, and transplant, HIV, epilepsy and cancer treatments. With antidepressants, tramadol or triptans it can cause serotonin syndrome. These effects last about two weeks after stopping.
warnings: Get help at once for suicidal thoughts, or for fever with agitation and twitching. It can trigger mania in bipolar disorder and make skin burn more easily. Mention it well before any surgery.
pregnancy: Its safety has not been established, and it is not recommended. Talk to your midwife or doctor about low mood.
breastfeeding: Small amounts enter milk, and there are a few reports of colic or drowsiness.
pregnancyRisk: caution
breastfeedingRisk: unknown
