name: Valproate
ingredients: [valproate]
route: oral
class: Epilepsy and mood medicine
category: nerves
otherNames: [divalproex, divalproex sodium, valproic acid, sodium valproate, valproate semisodium]
brands: [Depakote, Epilim, Depakene, Depakote ER, Episenta, Convulex, Valpro, Encorate, Valparin, Epival, Depakine]
setId: 33798a7c-c5a9-49a5-be5d-1312910ef468
boxedWarning: It can cause fatal liver failure, mostly in the first six months, in children under two and in mitochondrial disease. It can cause life-threatening pancreatitis. In pregnancy it causes major birth defects and lowers the child's IQ, so it must never be used for migraine in pregnancy, or without effective contraception by anyone who could conceive.
uses: Controls many kinds of seizure, treats bipolar mania and prevents migraine.
dosage: With delayed-release divalproex, epilepsy treatment starts at 10 to 15 mg per kg a day and mania at 750 mg a day in divided doses, with a ceiling of 60 mg per kg a day. For migraine, adults start on 250 mg twice a day. Swallow the tablets whole.
interactions: It sharply raises lamotrigine levels and the risk of a severe rash. Meropenem and related antibiotics make it fail, and topiramate can raise ammonia with it. Aspirin and warfarin add to bleeding.
warnings: Vomiting, severe belly pain, jaundice, unusual drowsiness, bruising or a rash needs emergency care. It must not be used with liver disease or a urea cycle or POLG disorder. Report suicidal thoughts, and never stop suddenly.
pregnancy: It causes spina bifida, other defects and lasting developmental harm, so it is ruled out for migraine, and used for epilepsy or bipolar disorder only when nothing else works. If you are or may be pregnant, call your specialist today, and do not stop it on your own. Men planning a child should ask too.
breastfeeding: Levels in milk are low, but watch the baby for jaundice or bruising.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Alcohol adds to drowsiness and to strain on the liver.
cautionWith: [liver_disease, depression_or_anxiety]
