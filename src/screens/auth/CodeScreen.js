import { requestCode } from '@api/signIn';
import CodeStep from '@components/CodeStep';
import { signIn } from '@services/session/signIn';

export default function CodeScreen({ navigation, route }) {
  const { to, numberToProve } = route.params;

  const verify = code =>
    signIn({ to, code, numberToProve }).catch(error => {
      if (error.code !== 'birth_date_required') throw error;
      navigation.navigate('BirthDate', { to, code, numberToProve });
    });

  return (
    <CodeStep
      sent={route.params}
      verify={verify}
      resend={() => requestCode(to)}
      onBack={() => navigation.goBack()}
    />
  );
}
