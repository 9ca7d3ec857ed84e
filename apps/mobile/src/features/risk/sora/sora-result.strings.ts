import { defineStrings } from '../../../i18n/strings';

export const soraResultStrings = defineStrings('soraResults', {
  en: {
    documentTitle: 'SORA assessment',
    method: 'SORA 2.5, EASA ED Decision 2025/018/R',
    notAuthorisationTitle: 'A SAIL is not an authorisation',
    notAuthorisation:
      'It tells you what you have to show. You still need the aviation authority’s operational authorisation before you fly.',
    certifiedCategory:
      'A final GRC of {{grc}} is above 7, so there is no SAIL. Add mitigations, use a smaller drone or fly over fewer people. Otherwise it’s a certified-category operation.',
    noSail: 'No SAIL',
    derivation: 'How the result is derived',
    answers: 'Answers',
    cautions: 'Points to check',
    sectionSource: 'Sections of AMC1 to Article 11, Regulation (EU) 2019/947',
    answer: 'Answer',
    step: 'Step',
    result: 'Result',
    reason: 'Why',
    intrinsicGrc: 'Intrinsic GRC',
    finalGrc: 'Final GRC',
    initialArc: 'Initial ARC',
    residualArc: 'Residual ARC',
    sail: 'SAIL',
    tmpr: 'Tactical mitigation (TMPR)',
    containment: 'Containment',
    'level.none': 'None',
    'level.not_required': 'Not required',
    'level.low': 'Low',
    'level.medium': 'Medium',
    'level.high': 'High',
    'level.vlos': 'See and avoid',
    'level.out_of_scope': 'Out of scope',
    'basis.low_mass':
      'A drone of 250 g or less that can’t exceed 25 m/s has GRC 1 everywhere except over crowds.',
    'basis.dimension': '{{area}}, with a drone of up to {{dimension}} m and {{speed}} m/s.',
    'basis.speed':
      '{{area}}. The drone’s speed puts it in the column for up to {{dimension}} m and {{speed}} m/s.',
    noCredits: 'No ground mitigation is claimed.',
    floor: 'Mitigations can’t take this drone below GRC {{grc}}.',
    'aec.1': 'Airport or heliport environment in class B, C or D',
    'aec.2': 'At 500 ft or higher in a transponder mandatory zone',
    'aec.3': 'At 500 ft or higher in controlled airspace',
    'aec.4': 'At 500 ft or higher in uncontrolled airspace over an urban area',
    'aec.5': 'At 500 ft or higher in uncontrolled airspace over a rural area',
    'aec.6': 'Airport or heliport environment outside class B, C and D',
    'aec.7': 'Below 500 ft in a transponder mandatory zone',
    'aec.8': 'Below 500 ft in controlled airspace',
    'aec.9': 'Below 500 ft in uncontrolled airspace over an urban area',
    'aec.10': 'Below 500 ft in uncontrolled airspace over a rural area',
    'aec.11': 'Above FL600',
    'aec.12': 'Atypical or segregated airspace',
    'reduction.none': 'No reduction applies.',
    'reduction.vlos': 'One class lower, because the drone always stays in sight.',
    'reduction.operator_claim':
      'The operator’s claim under Annex C. It holds only if the authority accepts the evidence.',
    'irreducible.a': 'ARC-a is already the lowest class.',
    'irreducible.b': 'No reduction goes below ARC-b. Only atypical airspace is ARC-a.',
    sailReason: 'Final GRC {{grc}} with residual ARC-{{arc}}.',
    'tmpr.vlos': 'No TMPR level applies in VLOS. You need a written deconfliction scheme.',
    'tmpr.bvlos_with_observers':
      'No TMPR level applies. You need a written deconfliction scheme, agreed phrases and under 15 s of delay with your observers.',
    'tmpr.bvlos': 'The detect-and-avoid performance required for BVLOS at ARC-{{arc}}.',
    containmentExempt: 'Containment is always low under 250 g.',
    adjacentArea: 'The adjacent area reaches {{distance}} km from the operational volume.',
    containmentOutOfScope:
      'Its population is too high for this SAIL. Move the operation or meet a higher SAIL.',
    densityLimit: 'Its average density must stay under {{density}} people per km².',
    'assemblyLimit.below_40k': 'Outdoor crowds within 1 km must stay under 40,000 people.',
    'assemblyLimit.40k_to_400k': 'Outdoor crowds within 1 km must not exceed 400,000 people.',
    'assemblyLimit.above_400k': 'There is no limit on nearby crowds.',
    'caution.dropped_payload':
      'SORA doesn’t assess the hazards of what you spray or drop. Aerial spraying needs its own authorisation.',
    'caution.low_mass_speed':
      'The 250 g rule is applied up to 25 m/s, but a limit of 19 m/s has also been reported. Check EASA’s current text.',
    'caution.heavy_sheltering':
      'From 25 kg, sheltering needs evidence that the drone wouldn’t go through the buildings.',
    'caution.unknown_airspace':
      '“Not sure” counts as the riskier answer. Checking the chart may give you a lower class.',
    'caution.above_airport_arc':
      'The airport environment alone is ARC-c, but the airspace around it is ARC-d, so the higher class is used. If you never leave it, you can claim ARC-c.',
    'caution.atc_agreement':
      'In ARC-d airspace you may need an agreement with air traffic control.',
    'caution.design_verification': 'This operation needs an EASA design verification report.',
    'caution.type_certificate': 'At SAIL V and VI the drone needs an EASA type certificate.',
  },
  es: {
    documentTitle: 'Evaluación SORA',
    method: 'SORA 2.5, Decisión ED 2025/018/R de EASA',
    notAuthorisationTitle: 'Un SAIL no es una autorización',
    notAuthorisation:
      'Indica lo que tienes que demostrar. Antes de volar sigues necesitando la autorización operacional de la autoridad aeronáutica.',
    certifiedCategory:
      'Un GRC final de {{grc}} supera 7, así que no hay SAIL. Añade mitigaciones, usa un dron más pequeño o sobrevuela a menos personas. Si no, la operación es de categoría certificada.',
    noSail: 'Sin SAIL',
    derivation: 'Cómo se obtiene el resultado',
    answers: 'Respuestas',
    cautions: 'Puntos que revisar',
    sectionSource: 'Apartados del AMC1 al artículo 11 del Reglamento (UE) 2019/947',
    answer: 'Respuesta',
    step: 'Paso',
    result: 'Resultado',
    reason: 'Motivo',
    intrinsicGrc: 'GRC intrínseco',
    finalGrc: 'GRC final',
    initialArc: 'ARC inicial',
    residualArc: 'ARC residual',
    sail: 'SAIL',
    tmpr: 'Mitigación táctica (TMPR)',
    containment: 'Contención',
    'level.none': 'Ninguna',
    'level.not_required': 'No se exige',
    'level.low': 'Baja',
    'level.medium': 'Media',
    'level.high': 'Alta',
    'level.vlos': 'Ver y evitar',
    'level.out_of_scope': 'Fuera de alcance',
    'basis.low_mass':
      'Un dron de 250 g o menos que no supera 25 m/s tiene GRC 1, salvo sobre multitudes.',
    'basis.dimension': '{{area}}, con un dron de hasta {{dimension}} m y {{speed}} m/s.',
    'basis.speed':
      '{{area}}. Por su velocidad, el dron va en la columna de hasta {{dimension}} m y {{speed}} m/s.',
    noCredits: 'No se aplica ninguna mitigación en tierra.',
    floor: 'Con este dron, las mitigaciones no pueden bajar de GRC {{grc}}.',
    'aec.1': 'Entorno de aeropuerto o helipuerto en clase B, C o D',
    'aec.2': 'A 500 ft o más en una zona obligatoria de transpondedor',
    'aec.3': 'A 500 ft o más en espacio aéreo controlado',
    'aec.4': 'A 500 ft o más en espacio aéreo no controlado sobre zona urbana',
    'aec.5': 'A 500 ft o más en espacio aéreo no controlado sobre zona rural',
    'aec.6': 'Entorno de aeropuerto o helipuerto fuera de las clases B, C y D',
    'aec.7': 'Por debajo de 500 ft en una zona obligatoria de transpondedor',
    'aec.8': 'Por debajo de 500 ft en espacio aéreo controlado',
    'aec.9': 'Por debajo de 500 ft en espacio aéreo no controlado sobre zona urbana',
    'aec.10': 'Por debajo de 500 ft en espacio aéreo no controlado sobre zona rural',
    'aec.11': 'Por encima de FL600',
    'aec.12': 'Espacio aéreo atípico o segregado',
    'reduction.none': 'No se aplica ninguna reducción.',
    'reduction.vlos': 'Una clase menos, porque el dron está siempre a la vista.',
    'reduction.operator_claim':
      'Declaración del operador según el anexo C. Solo vale si la autoridad acepta las evidencias.',
    'irreducible.a': 'ARC-a ya es la clase más baja.',
    'irreducible.b': 'Ninguna reducción baja de ARC-b. Solo el espacio aéreo atípico es ARC-a.',
    sailReason: 'GRC final {{grc}} con ARC-{{arc}} residual.',
    'tmpr.vlos':
      'En VLOS no se exige un nivel de TMPR. Necesitas un procedimiento escrito para evitar conflictos.',
    'tmpr.bvlos_with_observers':
      'No se exige un nivel de TMPR. Necesitas un procedimiento escrito para evitar conflictos, fraseología acordada y menos de 15 s de retardo con tus observadores.',
    'tmpr.bvlos': 'La capacidad de detectar y evitar que se exige en BVLOS con ARC-{{arc}}.',
    containmentExempt: 'Con menos de 250 g, la contención siempre es baja.',
    adjacentArea: 'El área adyacente llega hasta {{distance}} km del volumen operacional.',
    containmentOutOfScope:
      'Tiene demasiada población para este SAIL. Traslada la operación o cumple un SAIL más alto.',
    densityLimit: 'Su densidad media debe ser inferior a {{density}} personas por km².',
    'assemblyLimit.below_40k':
      'Las concentraciones al aire libre a menos de 1 km no deben llegar a 40.000 personas.',
    'assemblyLimit.40k_to_400k':
      'Las concentraciones al aire libre a menos de 1 km no deben superar 400.000 personas.',
    'assemblyLimit.above_400k': 'No hay límite para las concentraciones cercanas.',
    'caution.dropped_payload':
      'SORA no evalúa los peligros de lo que pulverizas o dejas caer. La aplicación aérea necesita su propia autorización.',
    'caution.low_mass_speed':
      'La regla de los 250 g se aplica hasta 25 m/s, pero también se ha citado un límite de 19 m/s. Consulta el texto vigente de EASA.',
    'caution.heavy_sheltering':
      'A partir de 25 kg, el refugio exige evidencias de que el dron no atravesaría los edificios.',
    'caution.unknown_airspace':
      '«No lo sé» cuenta como la respuesta de más riesgo. Si consultas la carta, quizá obtengas una clase inferior.',
    'caution.above_airport_arc':
      'El entorno del aeropuerto es ARC-c, pero el espacio aéreo que lo rodea es ARC-d, así que se usa la clase más alta. Si nunca sales de él, puedes declarar ARC-c.',
    'caution.atc_agreement':
      'En espacio aéreo ARC-d puedes necesitar un acuerdo con el control de tránsito aéreo.',
    'caution.design_verification':
      'Esta operación necesita un informe de verificación del diseño de EASA.',
    'caution.type_certificate': 'Con SAIL V y VI, el dron necesita un certificado de tipo de EASA.',
  },
});
