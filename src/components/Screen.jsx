import Header from './Header.jsx';
import Page from './Page.jsx';
import ScreenFrame from './ScreenFrame.jsx';

/** An inner screen: a `Header` above a `Page`, and it takes the props of both. */
const Screen = ({title, subtitle, actions, ...page}) => (
  <ScreenFrame>
    <Header title={title} subtitle={subtitle} actions={actions} />
    <Page {...page} />
  </ScreenFrame>
);

export default Screen;
